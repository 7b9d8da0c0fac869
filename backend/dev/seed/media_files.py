"""Pictures and sounds for the seed, generated so that the repository holds no binary file."""

import math
import wave
from array import array
from io import BytesIO

from PIL import Image, ImageDraw

SAMPLE_RATE = 16_000


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output_buffer = BytesIO()
    image.save(output_buffer, image_format)
    return output_buffer.getvalue()


def draw_boiler_photo(fault_code: str) -> bytes:
    image = Image.new("RGB", (1200, 840), "#B9AC9B")
    draw = ImageDraw.Draw(image)
    for left in (290, 480, 680, 870):
        draw.rectangle((left, 660, left + 40, 840), "#B9733B")
        draw.rounded_rectangle((left - 12, 690, left + 52, 735), 6, "#D9B046")
    draw.rounded_rectangle((150, -60, 1050, 690), 50, "#F1F1EE")
    draw.rounded_rectangle((210, 190, 990, 550), 32, "#2B343D")
    draw.ellipse((250, 260, 470, 480), "#FAFAFA", "#9AA3AB", 10)
    draw.arc((275, 285, 445, 455), 140, 200, "#D1302A", 14)
    draw.arc((275, 285, 445, 455), 205, 320, "#2E9E57", 14)
    draw.line((360, 370, 296, 398), "#1B2128", 8)
    draw.ellipse((346, 356, 374, 384), "#1B2128")
    draw.rounded_rectangle((520, 270, 810, 420), 12, "#A8DDEB")
    draw.text((665, 345), fault_code, "#12303B", anchor="mm", font_size=104, stroke_width=2)
    for left in (520, 625, 730):
        draw.rounded_rectangle((left, 455, left + 80, 495), 20, "#5C6873")
    draw.ellipse((845, 310, 960, 425), "#C9CDD2")
    return encode_image(image, "JPEG")


def draw_report_pdf(title: str, lines: list[str]) -> bytes:
    page = Image.new("RGB", (827, 1169), "white")
    draw = ImageDraw.Draw(page)
    draw.text((80, 90), title, "black", font_size=36)
    draw.multiline_text((80, 180), "\n".join(lines), "black", spacing=16, font_size=22)
    return encode_image(page, "PDF")


def synthesize_knocking_sound(*, duration_seconds: int) -> bytes:
    """Return a WAV file with two decaying pulses per second."""
    offsets = (index / SAMPLE_RATE % 0.5 for index in range(duration_seconds * SAMPLE_RATE))
    samples = (math.sin(math.tau * 180 * offset) * math.exp(-30 * offset) for offset in offsets)
    output_buffer = BytesIO()
    with wave.open(output_buffer, "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(2)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(array("h", (int(sample * 20_000) for sample in samples)))
    return output_buffer.getvalue()
