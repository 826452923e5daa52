"""The illustrations. Each one is a still picture at phase 0, and loops as a video."""

from math import cos, pi, sin

from dev.demo_school.canvas import (
    AMBER,
    CORAL,
    CREAM,
    GRASS,
    GREEN,
    MINT,
    NAVY,
    PALE_BLUE,
    ROSE,
    SKY,
    VIOLET,
    WHITE,
    YELLOW,
    Canvas,
    transform_points,
)
from dev.demo_school.figures import (
    draw_child,
    draw_cloud,
    draw_head,
    draw_hill,
    draw_meadow,
    draw_potted_plant,
    draw_sky,
    draw_smile,
)

WOOD = "#E8C39A"
DESK = "#F5DFBE"


def draw_plants(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.fill_below(246, WOOD)
    canvas.fill_below(262, DESK)
    for index, (x, stem_height) in enumerate([(-100, 38), (0, 78), (100, 30)]):
        draw_potted_plant(canvas, x, stem_height + canvas.variant % 3 * 5, canvas.get_accent(index))


def draw_card(canvas: Canvas) -> None:
    canvas.fill_below(0, DESK)
    degrees = -6 + canvas.variant % 4 * 4
    corners = [(-98, -98), (98, -98), (98, 98), (-98, 98)]
    canvas.draw_polygon(transform_points(corners, (5, 156), degrees), WOOD)
    canvas.draw_polygon(transform_points(corners, (0, 150), degrees), WHITE)
    heart_center = transform_points([(0, -28)], (0, 150), degrees)[0]
    canvas.draw_heart(heart_center, 44 + canvas.get_oscillation(5), canvas.get_accent(0), degrees)
    draw_smile(canvas, (heart_center[0], heart_center[1] - 2), 1.2)
    for index, center in enumerate(
        transform_points([(-70, -66), (72, -58), (-66, 4), (68, 12)], (0, 150), degrees)
    ):
        canvas.draw_heart(
            center, 9 + canvas.get_oscillation(2, index), canvas.get_accent(index + 1), degrees
        )
    for line in ([(-60, 48), (60, 48)], [(-40, 68), (40, 68)]):
        canvas.draw_line(transform_points(line, (0, 150), degrees), 6, SKY)
    for index, (x, tilt) in enumerate([(-150, -14), (146, 12), (176, 20)]):
        origin, color = (x, 160 + index * 6), canvas.get_accent(index + 1)
        canvas.draw_polygon(
            transform_points([(-7, -48), (7, -48), (7, 56), (-7, 56)], origin, tilt), color
        )
        canvas.draw_polygon(transform_points([(-7, -48), (7, -48), (0, -68)], origin, tilt), WHITE)
        canvas.draw_polygon(transform_points([(-3, -60), (3, -60), (0, -69)], origin, tilt), color)


def draw_balloon(canvas: Canvas) -> None:
    draw_sky(canvas, "#E6DCFF")
    draw_hill(canvas, 215, 30, 5.6, "#C6B4FC")
    draw_hill(canvas, 245, 20, 2.6, VIOLET)
    draw_hill(canvas, 278, 12, 4.8, "#7C5CE0")
    x, y = -24, 98 + canvas.get_oscillation(9)
    for side in (-1, 1):
        canvas.draw_line([(x + side * 30, y + 44), (x + side * 15, y + 92)], 1.6, NAVY)
    for radius, color in ((54, ROSE), (36, WHITE), (16, AMBER)):
        canvas.draw_ellipse((x, y), (radius, 58), color)
    draw_head(canvas, (x, y + 82), canvas.variant, 0.55)
    canvas.draw_box((x - 20, y + 91), (x + 20, y + 114), AMBER, radius=6)


def draw_friends(canvas: Canvas) -> None:
    draw_meadow(canvas)
    for index, x in enumerate((-84, 0, 84)):
        draw_child(canvas, (x, 256), index, 50 + canvas.get_oscillation(12))
    canvas.draw_heart((0, 92 + canvas.get_oscillation(6)), 20, ROSE)


def draw_ball_game(canvas: Canvas) -> None:
    draw_meadow(canvas)
    position = canvas.get_oscillation(1, 0.3)
    draw_child(canvas, (-104, 258), 1, 78 - 14 * position)
    draw_child(canvas, (104, 258), 2, 78 + 14 * position)
    center = (56 * position, 92 + 70 * position**2)
    canvas.draw_ellipse((center[0], 260), (16, 4), GREEN)
    canvas.draw_circle(center, 19, ROSE)
    canvas.draw_ellipse(center, (19, 11), WHITE, position * 120)
    canvas.draw_ellipse(center, (19, 4), SKY, position * 120)


def draw_bookshelf(canvas: Canvas) -> None:
    canvas.fill_below(0, "#DBF6F3")
    for index in range(-5, 6):
        x, y = index * 44, 44 - index**2 * 1.2
        flag = [(-20, 0), (20, 0), (canvas.get_oscillation(4, index), 30)]
        canvas.draw_polygon(transform_points(flag, (x, y), -index * 3), canvas.get_accent(index))
    for index, height in enumerate([112, 132, 100, 124, 140, 108, 120]):
        left = -160 + index * 31
        canvas.draw_box((left, 248 - height), (left + 28, 250), canvas.get_accent(index))
        for y in (264 - height, 272 - height, 232):
            canvas.draw_line([(left + 7, y), (left + 21, y)], 3, WHITE)
    draw_potted_plant(canvas, 122, 44, canvas.get_accent(2))
    canvas.draw_box((-184, 246), (184, 262), WOOD, radius=6)


def draw_recycling_bins(canvas: Canvas) -> None:
    draw_meadow(canvas)
    for index, (x, color) in enumerate([(-92, SKY), (0, AMBER), (92, CORAL)]):
        y = 136 + canvas.get_oscillation(9, index * 2)
        canvas.draw_box((x - 9, y - 16), (x + 9, y + 18), canvas.get_accent(index), radius=5)
        canvas.draw_box((x - 4, y - 27), (x + 4, y - 12), canvas.get_accent(index), radius=2)
        canvas.draw_box((x - 9, y - 3), (x + 9, y + 8), WHITE, radius=0)
        canvas.draw_polygon([(x - 34, 178), (x + 34, 178), (x + 27, 258), (x - 27, 258)], color)
        canvas.draw_box((x - 39, 170), (x + 39, 184), NAVY, radius=6)
        canvas.draw_circle((x, 218), 22, WHITE)
        draw_smile(canvas, (x, 215))


def draw_rainbow(canvas: Canvas) -> None:
    canvas.fill_below(0, CREAM)
    for index, color in enumerate([ROSE, AMBER, YELLOW, MINT, SKY, VIOLET, CREAM]):
        canvas.draw_circle((0, 226), 166 - index * 13, color)
    draw_hill(canvas, 224, 6, 4.7, GRASS)
    for x in (-128, 128):
        draw_cloud(canvas, x, 214)
        draw_smile(canvas, (x + canvas.get_oscillation(8, 214), 217), 0.9)
    draw_child(canvas, (0, 268), 3, 84 + canvas.get_oscillation(10))


def draw_bridge(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.fill_below(232, SKY)
    for index in range(-2, 3):
        x, y = index * 46 + canvas.get_oscillation(7, index), 258 + index % 2 * 20
        canvas.draw_line([(x - 12, y), (x + 12, y)], 4, PALE_BLUE)
    for side in (-1, 1):
        canvas.draw_ellipse((side * 236, 282), (124, 84), GRASS)
    draw_child(canvas, (-44, 184), 0, 56 + canvas.get_oscillation(12))
    draw_child(canvas, (44, 184), 3, 56 + canvas.get_oscillation(12))
    for index in range(11):
        angle = pi * (0.24 + 0.052 * index)
        block = [(-17, -10), (17, -10), (17, 10), (-17, 10)]
        center = (200 * cos(angle), 298 - 102 * sin(angle))
        canvas.draw_polygon(
            transform_points(block, center, 25 - index * 5), canvas.get_accent(index)
        )


def draw_portrait(canvas: Canvas) -> None:
    canvas.fill_below(0, CREAM)
    canvas.draw_ellipse((0, 310), (100, 90), canvas.get_accent(0))
    draw_head(canvas, (0, 150), canvas.variant, 3.8)
