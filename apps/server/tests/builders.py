"""Valid documents and file contents, which a test changes in one field."""

CLIP_CONTENT = b"\x00\x00\x00\x18ftypisom clip content"
THUMBNAIL_CONTENT = b"RIFF\x00\x00\x00\x00WEBP thumbnail content"


def build_exercise(**overrides):
    return {
        "id": "squat",
        "name": "Squat",
        "category": "legsGlutes",
        "difficulty": 1,
        "kind": "reps",
        "base": 8,
        "step": 2,
        "instructions": "Sit back and stand up.",
        "mediaId": "squat-v1",
        "packId": "basics",
        "premium": False,
        "posture": "standing",
        "hasJumping": False,
        "hasKneeLoad": True,
        "hasWristLoad": False,
        "isUnilateral": False,
        **overrides,
    }


def build_pack(**overrides):
    return {
        "id": "basics",
        "name": "Basics",
        "version": 1,
        "premium": False,
        "exercises": [build_exercise()],
        "mediaIds": ["squat-v1"],
        **overrides,
    }


def build_second_pack(version=2, exercise_id="lunge"):
    return build_pack(
        id="extras", version=version, exercises=[build_exercise(id=exercise_id, packId="extras")]
    )


def build_feedback(**overrides):
    return {"message": "More yoga, please", "appVersion": "1.2.3", "platform": "ios", **overrides}
