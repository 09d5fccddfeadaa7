"""Store places that operations adds"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "added_places",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
    op.add_column("map_places", sa.Column("added_place_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_map_places_added_place_id"),
        "map_places",
        "added_places",
        ["added_place_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.create_index(op.f("ix_map_places_added_place_id"), "map_places", ["added_place_id"])
