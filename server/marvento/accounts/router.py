from fastapi import APIRouter

from marvento.accounts import deletion, service
from marvento.accounts.deletion_step import DeletionPreviewItem
from marvento.accounts.schemas import ProfileUpdate, UserProfile
from marvento.auth.dependencies import CurrentUser
from marvento.dependencies import NowDep, SessionDep

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> UserProfile:
    return UserProfile.model_validate(user)


@router.patch("")
async def update_account(
    changes: ProfileUpdate, user: CurrentUser, session: SessionDep
) -> UserProfile:
    await service.update_profile(session, user, changes)
    return UserProfile.model_validate(user)


@router.get("/deletion-preview")
async def get_deletion_preview(
    user: CurrentUser, session: SessionDep, now: NowDep
) -> list[DeletionPreviewItem]:
    """The upcoming bookings, each with what `DELETE /account` would do to it."""
    return await deletion.preview_deletion(session, user.id, now)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: SessionDep, now: NowDep) -> None:
    await deletion.delete_user(session, user, now)
