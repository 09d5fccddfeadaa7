import pytest

from vahini.domain.json_depth import exceeds_json_depth


@pytest.mark.parametrize(
    ("document", "expected"),
    [
        pytest.param(b"", False, id="empty"),
        pytest.param(b'[{"a": 1}, {"a": 2}, []]', False, id="siblings at the limit"),
        pytest.param(b'[{"a": []}]', True, id="past the limit"),
        pytest.param(b'{"a": "[[[["}', False, id="brackets in a string"),
        pytest.param(rb'{"a": "\"[[[["}', False, id="escaped quote"),
        pytest.param(rb'["\\", [[]]]', True, id="escaped backslash"),
        pytest.param(b'["]]]]", [[]]]', True, id="closing brackets in a string"),
        pytest.param(b'["[[[[', False, id="unterminated string"),
    ],
)
def test_depth_is_compared_with_limit_of_two(document, expected):
    assert exceeds_json_depth(document, 2) is expected
