from fastapi import APIRouter

from crewline.calls.routes import call_list, settings, signalling, telephony

router = APIRouter(tags=["calls"])
# The fixed paths of call_list precede /calls/{call_id}.
router.include_router(call_list.router)
router.include_router(signalling.router)
router.include_router(settings.router)
router.include_router(telephony.router)
