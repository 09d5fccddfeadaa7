"""The load generator's frames, against the `websockets` library."""

import pytest
from websockets.frames import Frame, Opcode
from websockets.protocol import State
from websockets.server import ServerProtocol

from benchmarks.websocket_frames import encode_frame, split_frames

SHORT_FRAME = Frame(Opcode.PING, b"abcd").serialize(mask=False)
LONG_FRAME = Frame(Opcode.TEXT, b"x" * 300).serialize(mask=False)


def test_server_reads_encoded_frame():
    server = ServerProtocol(state=State.OPEN)

    server.receive_data(encode_frame(Opcode.TEXT, b"x" * 125))

    assert server.events_received() == [Frame(Opcode.TEXT, b"x" * 125)]


def test_encode_frame_rejects_payload_with_extended_length():
    with pytest.raises(ValueError, match="payload has 126 bytes"):
        encode_frame(Opcode.TEXT, b"x" * 126)


def test_split_frames_reads_short_and_extended_lengths():
    assert split_frames(LONG_FRAME + SHORT_FRAME) == (
        [(Opcode.TEXT, b"x" * 300), (Opcode.PING, b"abcd")],
        b"",
    )


@pytest.mark.parametrize("byte_count", [1, 2, 3, 4, 303])
def test_split_frames_returns_incomplete_frame_as_remainder(byte_count):
    assert split_frames(SHORT_FRAME + LONG_FRAME[:byte_count]) == (
        [(Opcode.PING, b"abcd")],
        LONG_FRAME[:byte_count],
    )
