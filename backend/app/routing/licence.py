from app.profiles.schemas import LicenceType


def may_use_motorways(licence_type: LicenceType, has_approved_instructor: bool) -> bool:
    """Highway Code rule 253: a learner needs an approved instructor in a dual-control car."""
    return licence_type != LicenceType.PROVISIONAL or has_approved_instructor
