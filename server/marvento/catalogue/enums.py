from enum import StrEnum, auto


class ParkKind(StrEnum):
    THEME = auto()
    MOTOR = auto()
    WATER = auto()


class PoiType(StrEnum):
    ATTRACTION = auto()
    SHOW = auto()
    RESTAURANT = auto()
    SHOP = auto()
    SERVICE = auto()


class Intensity(StrEnum):
    THRILL = auto()
    MODERATE = auto()
    GENTLE = auto()
    CHILDREN = auto()


class ShowCategory(StrEnum):
    ACROBATICS = auto()
    ADVENTURE = auto()
    DANCE = auto()
    PARADE = auto()
    MUSICAL = auto()


class ShopCategory(StrEnum):
    SWEETS = auto()
    GAMES = auto()
    PHOTO = auto()
    SOUVENIRS = auto()
    FASHION = auto()
    OTHER = auto()


class Cuisine(StrEnum):
    MEDITERRANEAN = auto()
    CATALAN = auto()
    SEAFOOD = auto()
    GRILL = auto()
    ITALIAN = auto()
    MEXICAN = auto()
    ASIAN = auto()
    BURGERS = auto()
    CAFE = auto()
    DESSERTS = auto()


class ServiceType(StrEnum):
    TABLE = auto()
    BUFFET = auto()
    COUNTER = auto()
    KIOSK = auto()


class DietaryOption(StrEnum):
    VEGETARIAN = auto()
    VEGAN = auto()
    GLUTEN_FREE = auto()
    HALAL = auto()


class ServiceKind(StrEnum):
    TOILETS = auto()
    FIRST_AID = auto()
    LOCKERS = auto()
    BABY_CARE = auto()
    INFORMATION = auto()
    LOST_CHILDREN = auto()
    ATM = auto()
    WATER_FOUNTAIN = auto()
    RENTAL = auto()
    CHANGING_ROOMS = auto()
    PARKING = auto()
    ENTRANCE = auto()


class Amenity(StrEnum):
    POOL = auto()
    SPA = auto()
    GYM = auto()
    RESTAURANT = auto()
    KIDS_CLUB = auto()
    SHUTTLE = auto()
    PARKING = auto()
    WIFI = auto()
    BEACH = auto()
    WATER_SLIDES = auto()
    PETS = auto()
    ACCESSIBLE = auto()


class Allergen(StrEnum):
    GLUTEN = auto()
    CRUSTACEANS = auto()
    EGGS = auto()
    FISH = auto()
    PEANUTS = auto()
    SOY = auto()
    MILK = auto()
    NUTS = auto()
    CELERY = auto()
    MUSTARD = auto()
    SESAME = auto()
    SULPHITES = auto()
    LUPIN = auto()
    MOLLUSCS = auto()


class PromotionTargetType(StrEnum):
    TICKET = auto()
    HOTEL = auto()
    RESTAURANT = auto()
    NONE = auto()
