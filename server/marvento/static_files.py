"""Serves `marvento/static`: the fonts, styles and scripts of server-rendered pages."""

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope


class RevalidatedStaticFiles(StaticFiles):
    """Lets browsers cache each file but check its ETag, because file names carry no hash."""

    def __init__(self) -> None:
        super().__init__(packages=[("marvento", "static")])

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "no-cache"
        return response
