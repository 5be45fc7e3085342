"""System prompts, one text file each."""

from functools import cache
from pathlib import Path


@cache
def load_prompt(name: str) -> str:
    return Path(__file__).with_name(f"{name}.txt").read_text(encoding="utf-8")
