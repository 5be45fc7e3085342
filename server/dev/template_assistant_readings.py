"""The stand-in assistant's descriptions of a day, a week and a month."""

from collections.abc import Iterable, Sequence
from random import Random

from dayleaf.llm.facts import Comparison, DayFacts, DayReadingFacts, Figures, PeriodReadingFacts
from dayleaf.llm.tone import find_banned_phrases

MAX_QUOTE_LENGTH = 60
MAX_QUOTE_COUNT = 4

_COUNT_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
_FIGURE_TEMPLATES = {
    "energy": "about {}",
    "water": "{} of water",
    "steps": "{} steps",
    "sleep": "{} of sleep",
}
_COMPARISON_PHRASES = {
    "energy": {"higher": "ate more", "lower": "ate lighter"},
    "steps": {"higher": "walked further", "lower": "walked less"},
    "sleep": {"higher": "slept longer", "lower": "slept less"},
    "water": {"higher": "drank more water", "lower": "drank less water"},
}


def write_day_reading(facts: DayReadingFacts, random: Random) -> str:
    day = facts.day
    paragraphs = [describe_day(day, facts.hide_calories, random)]
    sentences = []
    if figures := _describe_figures(day.totals):
        opening = "So far it comes to" if facts.is_in_progress else "Altogether it came to"
        sentences.append(f"{opening} {figures}.")
    if day.habits_done:
        sentences.append(f"You also ticked off {_format_count(len(day.habits_done), 'habit')}.")
    paragraphs += [" ".join(sentences), _compare_with_recent_days(facts)]
    return "\n\n".join(filter(None, paragraphs))


def write_period_reading(facts: PeriodReadingFacts, random: Random) -> str:
    sentences = []
    if averages := _describe_figures(facts.daily_averages):
        opening = random.choice(["A typical day held", "An average day came to"])
        sentences.append(f"{opening} {averages}.")
    if best_day := facts.best_day:
        reasons = [_format_count(best_day.habit_count, "habit")] if best_day.habit_count else []
        if "steps" in best_day.totals:
            reasons.append(f"{best_day.totals['steps']} steps")
        sentences.append(f"{best_day.date} stood out, with {_join_phrases(reasons)}.")
    if differences := _describe_differences(facts.workout_days_compared_with_others):
        sentences.append(f"On the days with a workout, you also {differences}.")
    paragraphs = [_describe_patterns(facts, random), " ".join(sentences), _describe_coverage(facts)]
    return "\n\n".join(filter(None, paragraphs))


def describe_day(day: DayFacts, hide_calories: bool, random: Random) -> str:
    templates = {
        "food": ["On the table: {}.", "The day's food included {}."],
        "activity": ["You got moving with {}.", "You were active too: {}."],
        "leisure": ["You kept some time for yourself: {}.", "There was room to unwind: {}."],
    }
    sentences = []
    for kind, options in templates.items():
        texts = (entry.text for entry in day.entries if entry.kind == kind)
        if quotes := _quote_texts(texts, hide_calories):
            sentences.append(random.choice(options).format(quotes))
    return " ".join(sentences) or f"The journal holds {_format_count(len(day.entries), 'note')}."


def _join_phrases(phrases: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(phrases[:-1]), *phrases[-1:]]))


def _describe_patterns(facts: PeriodReadingFacts, random: Random) -> str:
    meals = _quote_texts(list(facts.repeated_entries.get("food", {}))[:2], facts.hide_calories)
    openings = [
        f"A {facts.period} with a rhythm of its own. You kept coming back to {meals}.",
        f"Some favourites ran through this {facts.period}, above all {meals}.",
    ]
    text = random.choice(openings) if meals else f"Here is the {facts.period} as you wrote it down."
    if facts.workout_count:
        text += f" You made time for {_format_count(facts.workout_count, 'workout')}."
    return text


def _describe_coverage(facts: PeriodReadingFacts) -> str:
    text = f"This reading rests on {_format_count(facts.logged_day_count, 'logged day')}."
    match facts.dates_without_entries:
        case []:
            return text
        case [date]:
            return f"{text} {date} has no entries, so it is left out of the averages."
        case _:
            return f"{text} Days without entries are left out of the averages."


def _compare_with_recent_days(facts: DayReadingFacts) -> str:
    if facts.recent_day_count == 0:
        return "As the journal grows, readings will set each day beside your own recent ones."
    recent_days = f"your {_format_count(facts.recent_day_count, 'recent day')} in the journal"
    if differences := _describe_differences(facts.compared_with_recent_days):
        return f"Next to {recent_days}, you {differences}. Days vary, and this is one of them."
    if facts.is_in_progress and (averages := _describe_figures(facts.recent_averages)):
        return f"The day is still unfolding. For context, {recent_days} averaged {averages}."
    return f"It sits comfortably beside {recent_days}."


def _describe_figures(figures: Figures) -> str:
    return _join_phrases(
        [text.format(figures[name]) for name, text in _FIGURE_TEMPLATES.items() if name in figures]
    )


def _describe_differences(comparisons: dict[str, Comparison]) -> str:
    phrases = [
        _COMPARISON_PHRASES[name][comparison]
        for name, comparison in comparisons.items()
        if comparison != "similar"
    ]
    return _join_phrases(phrases[:2])


def _quote_texts(texts: Iterable[str], hide_calories: bool) -> str:
    """Quote the short texts that would pass the tone filter."""
    quotes = [
        f"\u201c{text}\u201d"
        for text in dict.fromkeys(texts)
        if 0 < len(text) <= MAX_QUOTE_LENGTH
        and not find_banned_phrases(text, hide_calories=hide_calories)
    ]
    return _join_phrases(quotes[:MAX_QUOTE_COUNT])


def _format_count(count: int, noun: str) -> str:
    number = _COUNT_WORDS[count] if count < len(_COUNT_WORDS) else count
    return f"{number} {noun}" if count == 1 else f"{number} {noun}s"
