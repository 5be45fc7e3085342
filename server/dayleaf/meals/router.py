from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Session
from dayleaf.meals import service
from dayleaf.meals.schemas import FrequentMeal

router = APIRouter(tags=["meals"])


@router.get("/meals/frequent")
async def list_frequent_meals(session: Session, user: CurrentUser) -> list[FrequentMeal]:
    return await service.list_frequent_meals(session, user.id)
