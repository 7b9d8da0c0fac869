"""The Cloud API routes."""

from fastapi import APIRouter

from dev.simulator.graph import media, messages, numbers, objects, templates, uploads

router = APIRouter(prefix="/v26.0")
router.include_router(messages.router)
router.include_router(media.router)
router.include_router(numbers.router)
router.include_router(templates.router)
router.include_router(uploads.router)
router.include_router(objects.router)
