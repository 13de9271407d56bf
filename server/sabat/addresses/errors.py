from sabat.core.errors import ConflictError, InvalidInputError


class TooManyAddressesError(ConflictError):
    code = "too_many_addresses"


class AddressOutsideEgyptError(InvalidInputError):
    code = "address_outside_egypt"
