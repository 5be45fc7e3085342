from dataclasses import dataclass

MAX_ITEM_KCAL = 5000


@dataclass(frozen=True, slots=True)
class Nutrition:
    """Energy and macronutrients of an amount of food, unrounded."""

    kcal: float = 0
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0

    def __add__(self, other: "Nutrition") -> "Nutrition":
        return Nutrition(
            self.kcal + other.kcal,
            self.protein_g + other.protein_g,
            self.carbs_g + other.carbs_g,
            self.fat_g + other.fat_g,
        )

    def __mul__(self, factor: float) -> "Nutrition":
        return Nutrition(
            self.kcal * factor, self.protein_g * factor, self.carbs_g * factor, self.fat_g * factor
        )
