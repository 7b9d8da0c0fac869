"""A software WebAuthn authenticator with one P-256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40


class FakeAuthenticator:
    def __init__(self):
        self.origin = "https://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self._credential_id = secrets.token_bytes(16)
        self._private_key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options):
        point = self._private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = self._build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
        data += bytes(16) + len(self._credential_id).to_bytes(2) + self._credential_id
        attestation = {"fmt": "none", "attStmt": {}, "authData": data + encode_cbor(cose_key)}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        data = self._build_authenticator_data(options["rpId"], self.flags)
        signature = self._private_key.sign(
            data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256())
        )
        return self._build_credential(
            clientDataJSON=client_data, authenticatorData=data, signature=signature
        )

    def _build_authenticator_data(self, rp_id, flags):
        return sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

    def _build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self._credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "clientExtensionResults": {},
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
