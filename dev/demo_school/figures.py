"""The parts that several scenes share."""

from math import cos, pi, sin

from dev.demo_school.canvas import (
    CANVAS_HEIGHT,
    CORAL,
    GRASS,
    GREEN,
    MAX_X,
    NAVY,
    PALE_BLUE,
    WHITE,
    YELLOW,
    Canvas,
    Point,
    transform_points,
)

SKIN_COLORS = ["#B9784F", "#F6CBA5", "#8D5A3B", "#E5A97C"]
HAIR_COLORS = ["#2F2230", "#B5602B", "#2E3754", "#5A3825"]
DARK_GREEN = "#1FAE7A"


def draw_cloud(canvas: Canvas, x: float, y: float) -> None:
    x += canvas.get_oscillation(8, y)
    canvas.draw_box((x - 42, y - 4), (x + 42, y + 18), WHITE, radius=10)
    canvas.draw_circle((x - 10, y - 4), 18, WHITE)
    canvas.draw_circle((x + 14, y), 13, WHITE)


def draw_sky(canvas: Canvas, color: str = PALE_BLUE) -> None:
    canvas.fill_below(0, color)
    for index in range(12):
        degrees = index * 30 + canvas.get_oscillation(8)
        canvas.draw_line(transform_points([(30, 0), (37, 0)], (138, 68), degrees), 4, YELLOW)
    canvas.draw_circle((138, 68), 23, YELLOW)
    draw_cloud(canvas, -130, 62)
    draw_cloud(canvas, 252, 112)


def draw_hill(canvas: Canvas, y: float, amplitude: float, offset: float, color: str) -> None:
    ridge = [(x, y + amplitude * sin(x / 85 + offset)) for x in range(-MAX_X, MAX_X + 1, 4)]
    canvas.draw_polygon([*ridge, (MAX_X, CANVAS_HEIGHT), (-MAX_X, CANVAS_HEIGHT)], color)


def draw_meadow(canvas: Canvas) -> None:
    draw_sky(canvas)
    draw_hill(canvas, 195, 14, 1, "#A9EBCB")
    draw_hill(canvas, 228, 7, 3.5, GRASS)
    for index, x in enumerate([-235, -176, -140, 148, 180, 240]):
        y = 256 + index % 2 * 18
        for petal_index in range(5):
            petal_center = transform_points([(0, -4.5)], (x, y), petal_index * 72)[0]
            canvas.draw_circle(petal_center, 3.4, WHITE)
        canvas.draw_circle((x, y), 2.8, YELLOW)


def draw_smile(canvas: Canvas, center: Point, scale: float = 1) -> None:
    x, y = center
    for side in (-1, 1):
        canvas.draw_circle((x + side * 8 * scale, y), 2.2 * scale, NAVY)
        canvas.draw_circle((x + side * 14 * scale, y + 6 * scale), 3.2 * scale, "#FFA9B4")
    angles = [pi * index / 10 for index in range(1, 10)]
    mouth = [(x + 5 * scale * cos(angle), y + (4 + 5 * sin(angle)) * scale) for angle in angles]
    canvas.draw_line(mouth, 1.7 * scale, NAVY)


def draw_head(canvas: Canvas, center: Point, index: int, scale: float = 1) -> None:
    x, y = center
    hair_color = HAIR_COLORS[index % len(HAIR_COLORS)]
    if index % 2 == 0:
        for side in (-1, 1):
            canvas.draw_circle((x + side * 20 * scale, y - 17 * scale), 10 * scale, hair_color)
    canvas.draw_circle((x, y - 3 * scale), 23 * scale, hair_color)
    skin_color = SKIN_COLORS[index % len(SKIN_COLORS)]
    canvas.draw_ellipse((x, y + 3 * scale), (21 * scale, 19 * scale), skin_color)
    canvas.draw_ellipse((x - 5 * scale, y - 15 * scale), (15 * scale, 7 * scale), hair_color, -14)
    draw_smile(canvas, (x, y + 2 * scale), scale)


def draw_child(canvas: Canvas, feet: Point, index: int, hand_height: float) -> None:
    x, y = feet
    appearance_index = index + canvas.variant
    skin_color = SKIN_COLORS[appearance_index % len(SKIN_COLORS)]
    for side in (-1, 1):
        canvas.draw_line([(x + side * 8, y - 32), (x + side * 9, y - 3)], 10, NAVY)
        canvas.draw_ellipse((x + side * 12, y), (9, 5), WHITE)
        canvas.draw_line([(x + side * 14, y - 60), (x + side * 42, y - hand_height)], 8, skin_color)
    canvas.draw_box((x - 19, y - 72), (x + 19, y - 26), canvas.get_accent(index), radius=12)
    draw_head(canvas, (x, y - 90), appearance_index)


def draw_potted_plant(canvas: Canvas, x: float, stem_height: float, pot_color: str = CORAL) -> None:
    tip = (x + canvas.get_oscillation(5, x), 186 - stem_height)
    canvas.draw_line([(x, 190), tip], 5, DARK_GREEN)
    for side, color in ((-1, GREEN), (1, DARK_GREEN)):
        degrees = -side * 30 + canvas.get_oscillation(8, x)
        leaf_center = transform_points([(side * 21, 0)], tip, degrees)[0]
        canvas.draw_ellipse(leaf_center, (23, 11), color, degrees)
    canvas.draw_polygon([(x - 31, 192), (x + 31, 192), (x + 23, 248), (x - 23, 248)], pot_color)
    canvas.draw_box((x - 36, 183), (x + 36, 198), pot_color, radius=6)
    draw_smile(canvas, (x, 216))
