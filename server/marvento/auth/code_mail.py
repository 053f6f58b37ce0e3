from dataclasses import dataclass

from marvento.i18n import Locale
from marvento.mail.layout import MailContent, render_mail
from marvento.mail.message import Mail


@dataclass(frozen=True)
class CodeMailTexts:
    subject: str
    heading: str
    instruction: str
    warning: str


TEXTS = {
    Locale.ES: CodeMailTexts(
        subject="{code} es tu código de Marvento",
        heading="Tu código de acceso",
        instruction="Escríbelo para iniciar sesión. Es válido una vez, durante {minutes} minutos.",
        warning="No lo compartas con nadie. Si no lo has pedido tú, ignora este mensaje.",
    ),
    Locale.EN: CodeMailTexts(
        subject="{code} is your Marvento code",
        heading="Your sign-in code",
        instruction="Enter it to sign in. It works once, for {minutes} minutes.",
        warning="Don't share it with anyone. If you didn't ask for it, ignore this message.",
    ),
    Locale.CA: CodeMailTexts(
        subject="{code} és el teu codi de Marvento",
        heading="El teu codi d'accés",
        instruction="Escriu-lo per iniciar la sessió. És vàlid un cop, durant {minutes} minuts.",
        warning="No el comparteixis amb ningú. Si no l'has demanat tu, ignora aquest missatge.",
    ),
    Locale.FR: CodeMailTexts(
        subject="{code} est votre code Marvento",
        heading="Votre code de connexion",
        instruction="Saisissez-le pour vous connecter. Il est valable une fois, {minutes} minutes.",
        warning="Ne le partagez pas. Si vous ne l’avez pas demandé, ignorez ce message.",
    ),
}


def render_code_mail(email: str, locale: Locale, code: str, lifetime_minutes: int) -> Mail:
    texts = TEXTS[locale]
    content = MailContent(
        subject=texts.subject.format(code=code),
        heading=texts.heading,
        paragraphs=[texts.instruction.format(minutes=lifetime_minutes)],
        highlight=code,
        notes=[texts.warning],
    )
    return render_mail(email, locale, content)
