from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from crewline.links.page import render_fallback_page
from crewline.links.urls import LinkKind, build_link_path
from crewline.runtime.dependencies import RequestContext

# The page's URL contains a token.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}
ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]

router = APIRouter(tags=["links"])


@router.get("/links/{kind}/{token}", response_class=HTMLResponse)
async def get_fallback_page(
    kind: LinkKind,
    token: str,
    context: RequestContext,
    accept_language: Annotated[str, Header()] = "",
) -> HTMLResponse:
    """Never reads the token, so a mail scanner that follows the link does not use it up."""
    app_url = context.settings.app_url_prefix + build_link_path(kind, token)
    page = render_fallback_page(kind, app_url=app_url, accept_language=accept_language)
    return HTMLResponse(page, headers=PAGE_HEADERS)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(context: RequestContext) -> dict[str, object]:
    settings = context.settings
    app_ids = (
        [f"{settings.apple_team_id}.{settings.app_bundle_id}"] if settings.apple_team_id else []
    )
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/links/*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


@router.get("/.well-known/assetlinks.json")
async def get_android_association(context: RequestContext) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": context.settings.app_bundle_id,
        "sha256_cert_fingerprints": context.settings.android_certificate_fingerprints,
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
