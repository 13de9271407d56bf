from sabat.addresses.schemas import SuggestedDistrictOut
from sabat.geo.gazetteer import load_gazetteer

SUGGESTED_DISTRICT_NAMES = ("Zamalek", "Downtown", "Dokki", "Maadi", "Nasr City", "Heliopolis")
GREATER_CAIRO_GOVERNORATES = {"Cairo", "Giza"}


def list_suggested_districts() -> list[SuggestedDistrictOut]:
    localities = {
        locality.name_en: locality
        for locality in load_gazetteer().localities
        if locality.governorate in GREATER_CAIRO_GOVERNORATES
    }
    return [SuggestedDistrictOut.model_validate(localities[name]) for name in SUGGESTED_DISTRICT_NAMES]
