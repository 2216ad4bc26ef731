from pathlib import Path

from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend

ATTACHMENT_DIRECTORY = Path(__file__).resolve().parents[1] / ".local" / "attachments"


class TerminalEmailBackend(EmailBackend):
    """Prints a message's text, and the path of each attachment instead of its base64 content."""

    def write_message(self, message: EmailMessage) -> None:
        lines = [f"To: {', '.join(message.to)}", f"Subject: {message.subject}"]
        for filename, content, _ in message.attachments:
            lines.append(f"Attachment: {save_attachment(filename, content)}")
        self.stream.write("\n".join(["", *lines, "", str(message.body).strip(), "", ""]))


def save_attachment(filename: str, content: bytes) -> Path:
    ATTACHMENT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    path = ATTACHMENT_DIRECTORY / filename
    path.write_bytes(content)
    return path
