from io import BytesIO

from PIL import Image


async def upload_image(client):
    """Return the attachment id of a new PNG image."""
    content = BytesIO()
    Image.new("RGB", (1, 1)).save(content, "PNG")
    response = await client.post("/attachments?kind=image", files={"file": ("logo.png", content)})
    return response.raise_for_status().json()["id"]
