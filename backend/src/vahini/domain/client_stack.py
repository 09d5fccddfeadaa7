import re

MAX_FRAME_COUNT = 30
# Hermes writes "    at name (address at index.android.bundle:1:2345)".
FRAME_PATTERN = re.compile(
    r"\s+at (?:(?P<name>[A-Za-z_$?][\w$.]{0,79}) \()?.*:(?P<position>\d{1,6}:\d{1,8})\)?", re.ASCII
)


def parse_frames(stack: str) -> list[str]:
    """Keep each frame's function name and bundle position: other text can quote user data."""
    matches = [FRAME_PATTERN.fullmatch(line) for line in stack.splitlines()]
    frames = [f"{match['name'] or 'anonymous'}@{match['position']}" for match in matches if match]
    return frames[:MAX_FRAME_COUNT]
