from vahini.realtime.publisher import pack_payloads


def test_pack_payloads_splits_by_bytes_not_characters():
    lines = ["ಕ" * 1000] * 3

    assert [len(payload.encode()) for payload in pack_payloads(lines)] == [6001, 3000]
