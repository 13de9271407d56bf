from decimal import Decimal
from io import BytesIO

from PIL import Image, ImageDraw

from sabat.core.money import format_money

SIZE = (600, 800)
TABLE_COLOR = "#8A6B4A"
ITEM_BAR_WIDTHS = (220, 150, 250, 180)


def draw_receipt(amount: Decimal) -> BytesIO:
    """Return a JPEG of a store receipt on a table."""
    image = Image.new("RGB", SIZE, TABLE_COLOR)
    draw = ImageDraw.Draw(image)
    torn_edge = [(x, 740 if x % 40 else 725) for x in range(520, 79, -20)]
    draw.polygon([(80, 50), (520, 50), *torn_edge], fill="white")
    draw.text((300, 130), "DEMO STORE", fill="black", font_size=44, anchor="mm")
    for index, width in enumerate(ITEM_BAR_WIDTHS):
        top = 240 + index * 64
        draw.rounded_rectangle((120, top, 120 + width, top + 18), 9, fill="lightgray")
        draw.rounded_rectangle((410, top, 480, top + 18), 9, fill="lightgray")
    for y in (195, 510):
        draw.line((120, y, 480, y), fill="black", width=2)
    draw.text((120, 580), "TOTAL", fill="black", font_size=32, anchor="lm")
    draw.text((480, 580), f"EGP {format_money(amount)}", fill="black", font_size=36, anchor="rm")

    file = BytesIO()
    image.save(file, "JPEG")
    file.seek(0)
    return file
