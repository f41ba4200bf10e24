import httpx

from dev.identity_provider import LocalIdentityProvider, build_claims

NONCE = "test-nonce"


class ProviderMock:
    """In-process responses for the provider endpoints. It serves the signing keys by default."""

    def __init__(self):
        self.issuer = LocalIdentityProvider()
        self.transport = httpx.MockTransport(self.handle_request)
        self.providers = self.issuer.create_providers(self.transport)
        self.responses = {}
        self.requests = []
        self.is_reachable = True

    def handle_request(self, request):
        self.requests.append(request)
        if not self.is_reachable:
            raise httpx.ConnectTimeout("Mock provider is unreachable")
        url = str(request.url.copy_with(query=None))
        return self.responses.get(url) or self.issuer.serve_keys(request)

    def build_credential(self, provider, **claim_overrides):
        """Build a request body. A claim whose override is None is omitted."""
        claims = build_claims(provider, "subject-1", NONCE) | claim_overrides
        token = self.issuer.sign_claims({k: v for k, v in claims.items() if v is not None})
        return {"identityToken": token, "nonce": NONCE}
