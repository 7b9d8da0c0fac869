from tests.support.companies import create_company_details
from tests.support.images import upload_image


async def test_document_embeds_the_company_logo(admin_client, get_document):
    await create_company_details(admin_client, logoId=await upload_image(admin_client))

    assert '<img src="data:image/png;base64,iVBOR' in (await get_document())["html"]
