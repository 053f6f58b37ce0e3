from marvento.cli import app

app(prog_name="marvento")
