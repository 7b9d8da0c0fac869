"""The JSON API with which the page and the Playwright tests drive the simulator."""

from fastapi import APIRouter

from dev.simulator.control import accounts, authenticator, calls, chats, customers, mail, templates

router = APIRouter(prefix="/control")
router.include_router(accounts.router)
router.include_router(authenticator.router)
router.include_router(calls.router)
router.include_router(chats.router)
router.include_router(customers.router)
router.include_router(mail.router)
router.include_router(templates.router)
