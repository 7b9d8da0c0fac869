COMPANY_DETAILS = {
    "legalName": "Maasveld Verwarming B.V.",
    "address": "Kaldenkerkerweg 12\n5913 AE Venlo",
    "vatNumber": "NL000099998B57",
    "bankAccount": "NL91 ABNA 0417 1643 00",
}


async def create_company_details(admin_client, **fields):
    """Store a set of details. The first set applies to the numbers that exist."""
    response = await admin_client.post("/company-details", json=COMPANY_DETAILS | fields)
    return response.raise_for_status().json()
