"""A minimal loopback SMTP server, with optional STARTTLS or implicit TLS."""

import socketserver
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from threading import Thread


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready")
            while line := self.rfile.readline():
                self.handle_command(line.decode().strip())

    def finish(self):
        super().finish()
        self.request.close()

    def handle_command(self, line):
        self.server.commands.append(line)
        match line.split()[0].upper():
            case "EHLO":
                starttls = "250-STARTTLS\r\n" if self.server.security == "starttls" else ""
                self.send_reply(f"250-localhost\r\n{starttls}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.send_reply("235 accepted")
            case "RCPT":
                self.send_reply(self.server.recipient_reply)
            case "DATA":
                self.send_reply("354 continue")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 queued")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 accepted")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())


@contextmanager
def run_smtp_server(security, tls_context, recipient_reply="250 accepted"):
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.security, server.tls_context = security, tls_context
        server.recipient_reply = recipient_reply
        server.commands, server.messages = [], []
        Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
