JPEG_BYTES = b"\xff\xd8\xff\xe0photo"
PDF_BYTES = b"%PDF-1.7 manual"


async def post_attachment(client, content=JPEG_BYTES, *, kind="image", filename="boiler.jpg"):
    files = {"file": (filename, content, "application/octet-stream")}
    return await client.post("/attachments", params={"kind": kind}, files=files)


async def upload_attachment(client, content=JPEG_BYTES, **options):
    """Upload content, and return the attachment's id."""
    return (await post_attachment(client, content, **options)).raise_for_status().json()["id"]
