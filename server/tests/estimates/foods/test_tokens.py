from dayleaf.estimates.foods.tokens import tokenize


def test_case_accents_and_apostrophes_are_removed():
    assert tokenize("McDonald's CAFÉ") == ["mcdonalds", "cafe"]


def test_a_numeral_is_split_from_its_unit():
    assert tokenize("200g") == ["200", "g"]


def test_a_percentage_is_one_token():
    assert tokenize("2% or 1 percent") == ["2%", "or", "1%"]


def test_a_list_comma_is_a_token():
    assert tokenize("eggs,2 toast") == ["eggs", ",", "2", "toast"]


def test_symbols_become_words():
    assert tokenize("mac & cheese w/ ham") == ["mac", "and", "cheese", "with", "ham"]


def test_words_of_other_scripts_are_kept():
    assert tokenize("寿司 김치") == ["寿司", "김치"]


def test_the_period_of_an_abbreviation_ends_no_sentence():
    assert tokenize("8 fl. oz. milk.") == ["8", "fl", "oz", "milk", "."]
