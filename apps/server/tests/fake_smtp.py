"""A loopback SMTP server with STARTTLS, implicit TLS and AUTH PLAIN."""

from base64 import b64decode
from contextlib import suppress
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event


class FakeSmtpServer(ThreadingTCPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpSession)
        self.port = self.server_address[1]
        self.is_available = True
        self.rejected_text = None
        self.security = "none"
        self.tls_context = None
        self.logins = []
        self.messages = []
        self.message_received = Event()


class SmtpSession(BaseRequestHandler):
    def handle(self):
        # A client that distrusts the certificate closes the connection during the handshake.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 Ready" if self.server.is_available else "421 Unavailable")
            while line := self.read_line():
                self.handle_command(*line.decode().split())

    def finish(self):
        self.request.close()

    def handle_command(self, verb, *arguments):
        match verb.upper():
            case "EHLO":
                starttls = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{starttls}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                _, username, password = b64decode(arguments[1]).decode().split("\0")
                self.server.logins.append((username, password))
                self.send_reply("235 Authenticated")
            case "DATA":
                self.send_reply("354 Continue")
                self.receive_message()
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def receive_message(self):
        data = b""
        while (line := self.read_line()) not in (b".\r\n", b""):
            data += line.removeprefix(b".")
        message = message_from_bytes(data.replace(b"\r\n", b"\n"), policy=policy.default)
        if self.server.rejected_text and self.server.rejected_text in message.get_content():
            self.send_reply("550 Rejected")
            return
        self.server.messages.append(message)
        self.server.message_received.set()
        self.send_reply("250 OK")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)

    def read_line(self):
        with self.request.makefile("rb", buffering=0) as reader:
            return reader.readline()

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())
