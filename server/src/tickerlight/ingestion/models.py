from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tickerlight.core.models import Base


class ImportedFile(Base):
    """The last imported version of a file, written in the transaction that stores its rows."""

    __tablename__ = "imported_files"

    uri: Mapped[str] = mapped_column(primary_key=True)
    # The size and modification time of a local file, or the ETag of an S3 object.
    fingerprint: Mapped[str]
    imported_at: Mapped[datetime]
