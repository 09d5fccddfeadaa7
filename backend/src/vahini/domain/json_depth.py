import re
from itertools import accumulate

# The closing quote is optional, which keeps the scan of an unterminated string linear.
JSON_STRING = re.compile(rb'"[^"\\]*(?:\\.[^"\\]*)*"?', re.DOTALL)
DEPTH_CHANGES = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1}
OTHER_BYTES = bytes(byte for byte in range(256) if byte not in DEPTH_CHANGES)


def exceeds_json_depth(document: bytes, max_depth: int) -> bool:
    """Whether arrays and objects nest deeper than `max_depth`, found without parsing."""
    if document.count(b"[") + document.count(b"{") <= max_depth:
        return False
    brackets = JSON_STRING.sub(b"", document).translate(None, OTHER_BYTES)
    return any(depth > max_depth for depth in accumulate(map(DEPTH_CHANGES.__getitem__, brackets)))
