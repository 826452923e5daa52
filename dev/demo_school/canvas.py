"""Flat shapes on a canvas that is 300 units high, with x = 0 at its centre and y = 0 at its top."""

from collections.abc import Callable, Iterable
from math import cos, radians, sin, tau

from PIL import Image, ImageDraw

Point = tuple[float, float]

CANVAS_HEIGHT = 300
# Half the width of the widest canvas, which is 16:9.
MAX_X = 270
SUPERSAMPLING_FACTOR = 2
OUTLINE_ANGLES = [tau * index / 72 for index in range(72)]

ROSE = "#FF6B9D"
AMBER = "#FFB347"
MINT = "#4ECDC4"
VIOLET = "#A78BFA"
SKY = "#60A5FA"
GREEN = "#34D399"
CORAL = "#FF8A80"
YELLOW = "#FFD93D"
NAVY = "#2E3754"
WHITE = "#FFFFFF"
CREAM = "#FFF0D6"
GRASS = "#72DDB0"
PALE_BLUE = "#D3E9FF"
ACCENT_COLORS = [ROSE, VIOLET, AMBER, MINT, SKY, CORAL]


def transform_points(points: Iterable[Point], origin: Point, degrees: float = 0) -> list[Point]:
    """Rotate `points` clockwise by `degrees`, then translate them by `origin`."""
    cosine, sine = cos(radians(degrees)), sin(radians(degrees))
    return [
        (origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine) for x, y in points
    ]


class Canvas:
    """`variant` shifts the palette. `phase` runs from 0 to tau in one loop of an animation."""

    def __init__(self, size: tuple[int, int], variant: int, phase: float) -> None:
        self.variant = variant
        self.phase = phase
        self.image = Image.new(
            "RGB", (size[0] * SUPERSAMPLING_FACTOR, size[1] * SUPERSAMPLING_FACTOR)
        )
        self.drawing = ImageDraw.Draw(self.image)
        self.scale = self.image.height / CANVAS_HEIGHT

    def get_accent(self, index: int) -> str:
        return ACCENT_COLORS[(self.variant + index) % len(ACCENT_COLORS)]

    def get_oscillation(self, amplitude: float, phase_offset: float = 0) -> float:
        return amplitude * sin(self.phase + phase_offset)

    def convert_to_pixels(self, points: Iterable[Point]) -> list[Point]:
        return [(self.image.width / 2 + x * self.scale, y * self.scale) for x, y in points]

    def fill_below(self, y: float, color: str) -> None:
        self.draw_box((-MAX_X, y), (MAX_X, CANVAS_HEIGHT), color, radius=0)

    def draw_box(self, top_left: Point, bottom_right: Point, color: str, radius: float = 4) -> None:
        corners = self.convert_to_pixels([top_left, bottom_right])
        self.drawing.rounded_rectangle(corners, radius * self.scale, color)

    def draw_polygon(self, points: Iterable[Point], color: str) -> None:
        self.drawing.polygon(self.convert_to_pixels(points), color)

    def draw_ellipse(self, center: Point, radii: Point, color: str, degrees: float = 0) -> None:
        outline = [(radii[0] * cos(angle), radii[1] * sin(angle)) for angle in OUTLINE_ANGLES]
        self.draw_polygon(transform_points(outline, center, degrees), color)

    def draw_circle(self, center: Point, radius: float, color: str) -> None:
        self.drawing.circle(self.convert_to_pixels([center])[0], radius * self.scale, color)

    def draw_line(self, points: list[Point], width: float, color: str) -> None:
        self.drawing.line(self.convert_to_pixels(points), color, round(width * self.scale))
        for point in points:
            self.draw_circle(point, width / 2, color)

    def draw_heart(self, center: Point, radius: float, color: str, degrees: float = 0) -> None:
        outline = [
            (
                radius * sin(angle) ** 3,
                radius
                * (-13 * cos(angle) + 5 * cos(2 * angle) + 2 * cos(3 * angle) + cos(4 * angle))
                / 16,
            )
            for angle in OUTLINE_ANGLES
        ]
        self.draw_polygon(transform_points(outline, center, degrees), color)

    def export_image(self) -> Image.Image:
        return self.image.reduce(SUPERSAMPLING_FACTOR)


Scene = Callable[[Canvas], None]
