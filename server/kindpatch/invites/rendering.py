"""Renders the invite mail, web page and cards."""

from base64 import b64encode
from datetime import datetime
from importlib.resources import files

import segno
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

FONT_WEIGHTS = (400, 800)


def load_font_uri(weight: int) -> str:
    font = files("kindpatch.invites").joinpath(f"fonts/nunito-{weight}.woff2").read_bytes()
    return f"data:font/woff2;base64,{b64encode(font).decode()}"


def format_date(instant: datetime) -> str:
    return f"{instant.day} {instant:%B %Y}"


def render_qr_svg(text: str) -> str:
    """The markup holds only the QR modules, never `text` itself."""
    qr_code = segno.make_qr(text, error="m")
    return qr_code.svg_inline(omitsize=True, border=0, svgclass="qr", dark="#1F2937")


TEMPLATES = Environment(
    loader=PackageLoader("kindpatch.invites"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.filters.update(format_date=format_date, render_qr_svg=render_qr_svg)
TEMPLATES.globals["font_uris"] = {weight: load_font_uri(weight) for weight in FONT_WEIGHTS}


def render_template(template_name: str, **context: object) -> str:
    return TEMPLATES.get_template(template_name).render(context)
