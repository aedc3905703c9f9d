from sqlmodel import Field, SQLModel


class MediaFileRow(SQLModel, table=True):
    """The digest of a published file. Its content is in MEDIA_DIRECTORY."""

    __tablename__ = "media_file"

    name: str = Field(primary_key=True)
    sha256: str
