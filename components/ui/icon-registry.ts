import { AltArrowDownIcon as AltArrowDownBold } from '@solar-icons/react-native/bold/alt-arrow-down';
import { AltArrowLeftIcon as AltArrowLeftBold } from '@solar-icons/react-native/bold/alt-arrow-left';
import { AltArrowRightIcon as AltArrowRightBold } from '@solar-icons/react-native/bold/alt-arrow-right';
import { Bag4Icon as Bag4Bold } from '@solar-icons/react-native/bold/bag-4';
import { BalloonIcon as BalloonBold } from '@solar-icons/react-native/bold/balloon';
import { BedIcon as BedBold } from '@solar-icons/react-native/bold/bed';
import { BellIcon as BellBold } from '@solar-icons/react-native/bold/bell';
import { BoltIcon as BoltBold } from '@solar-icons/react-native/bold/bolt';
import { BusIcon as BusBold } from '@solar-icons/react-native/bold/bus';
import { CalendarIcon as CalendarBold } from '@solar-icons/react-native/bold/calendar';
import { CameraIcon as CameraBold } from '@solar-icons/react-native/bold/camera';
import { CardIcon as CardBold } from '@solar-icons/react-native/bold/card';
import { Chart2Icon as Chart2Bold } from '@solar-icons/react-native/bold/chart-2';
import { CheckCircleIcon as CheckCircleBold } from '@solar-icons/react-native/bold/check-circle';
import { ChefHatIcon as ChefHatBold } from '@solar-icons/react-native/bold/chef-hat';
import { ClockCircleIcon as ClockCircleBold } from '@solar-icons/react-native/bold/clock-circle';
import { CloseCircleIcon as CloseCircleBold } from '@solar-icons/react-native/bold/close-circle';
import { CloudRainIcon as CloudRainBold } from '@solar-icons/react-native/bold/cloud-rain';
import { CompassIcon as CompassBold } from '@solar-icons/react-native/bold/compass';
import { DangerCircleIcon as DangerCircleBold } from '@solar-icons/react-native/bold/danger-circle';
import { DangerTriangleIcon as DangerTriangleBold } from '@solar-icons/react-native/bold/danger-triangle';
import { DocumentTextIcon as DocumentTextBold } from '@solar-icons/react-native/bold/document-text';
import { DumbbellLargeIcon as DumbbellLargeBold } from '@solar-icons/react-native/bold/dumbbell-large';
import { FerrisWheelIcon as FerrisWheelBold } from '@solar-icons/react-native/bold/ferris-wheel';
import { FireIcon as FireBold } from '@solar-icons/react-native/bold/fire';
import { FlagIcon as FlagBold } from '@solar-icons/react-native/bold/flag';
import { GlobalIcon as GlobalBold } from '@solar-icons/react-native/bold/global';
import { GpsIcon as GpsBold } from '@solar-icons/react-native/bold/gps';
import { HeartIcon as HeartBold } from '@solar-icons/react-native/bold/heart';
import { HomeSmileIcon as HomeSmileBold } from '@solar-icons/react-native/bold/home-smile';
import { HourglassIcon as HourglassBold } from '@solar-icons/react-native/bold/hourglass';
import { InfoCircleIcon as InfoCircleBold } from '@solar-icons/react-native/bold/info-circle';
import { LeafIcon as LeafBold } from '@solar-icons/react-native/bold/leaf';
import { LetterIcon as LetterBold } from '@solar-icons/react-native/bold/letter';
import { LockKeyholeIcon as LockKeyholeBold } from '@solar-icons/react-native/bold/lock-keyhole';
import { Logout2Icon as Logout2Bold } from '@solar-icons/react-native/bold/logout-2';
import { MagnifierIcon as MagnifierBold } from '@solar-icons/react-native/bold/magnifier';
import { MapIcon as MapBold } from '@solar-icons/react-native/bold/map';
import { MapArrowUpIcon as MapArrowUpBold } from '@solar-icons/react-native/bold/map-arrow-up';
import { MapPointIcon as MapPointBold } from '@solar-icons/react-native/bold/map-point';
import { MasksIcon as MasksBold } from '@solar-icons/react-native/bold/masks';
import { MedicalKitIcon as MedicalKitBold } from '@solar-icons/react-native/bold/medical-kit';
import { MoonIcon as MoonBold } from '@solar-icons/react-native/bold/moon';
import { NotebookMinimalisticIcon as NotebookMinimalisticBold } from '@solar-icons/react-native/bold/notebook-minimalistic';
import { PawIcon as PawBold } from '@solar-icons/react-native/bold/paw';
import { PenIcon as PenBold } from '@solar-icons/react-native/bold/pen';
import { PhoneIcon as PhoneBold } from '@solar-icons/react-native/bold/phone';
import { QrCodeIcon as QrCodeBold } from '@solar-icons/react-native/bold/qr-code';
import { QuestionCircleIcon as QuestionCircleBold } from '@solar-icons/react-native/bold/question-circle';
import { RefreshIcon as RefreshBold } from '@solar-icons/react-native/bold/refresh';
import { Routing2Icon as Routing2Bold } from '@solar-icons/react-native/bold/routing-2';
import { RulerIcon as RulerBold } from '@solar-icons/react-native/bold/ruler';
import { SaleIcon as SaleBold } from '@solar-icons/react-native/bold/sale';
import { ShareIcon as ShareBold } from '@solar-icons/react-native/bold/share';
import { ShieldCheckIcon as ShieldCheckBold } from '@solar-icons/react-native/bold/shield-check';
import { SkipNextIcon as SkipNextBold } from '@solar-icons/react-native/bold/skip-next';
import { SortVerticalIcon as SortVerticalBold } from '@solar-icons/react-native/bold/sort-vertical';
import { StarIcon as StarBold } from '@solar-icons/react-native/bold/star';
import { StarsIcon as StarsBold } from '@solar-icons/react-native/bold/stars';
import { Sun2Icon as Sun2Bold } from '@solar-icons/react-native/bold/sun-2';
import { SwimmingIcon as SwimmingBold } from '@solar-icons/react-native/bold/swimming';
import { TicketIcon as TicketBold } from '@solar-icons/react-native/bold/ticket';
import { TrashBinTrashIcon as TrashBinTrashBold } from '@solar-icons/react-native/bold/trash-bin-trash';
import { Tuning2Icon as Tuning2Bold } from '@solar-icons/react-native/bold/tuning-2';
import { UndoLeftRoundIcon as UndoLeftRoundBold } from '@solar-icons/react-native/bold/undo-left-round';
import { UserRoundedIcon as UserRoundedBold } from '@solar-icons/react-native/bold/user-rounded';
import { UsersGroupRoundedIcon as UsersGroupRoundedBold } from '@solar-icons/react-native/bold/users-group-rounded';
import { WalkingIcon as WalkingBold } from '@solar-icons/react-native/bold/walking';
import { WaterdropIcon as WaterdropBold } from '@solar-icons/react-native/bold/waterdrop';
import { AltArrowDownIcon as AltArrowDownLinear } from '@solar-icons/react-native/linear/alt-arrow-down';
import { AltArrowLeftIcon as AltArrowLeftLinear } from '@solar-icons/react-native/linear/alt-arrow-left';
import { AltArrowRightIcon as AltArrowRightLinear } from '@solar-icons/react-native/linear/alt-arrow-right';
import { Bag4Icon as Bag4Linear } from '@solar-icons/react-native/linear/bag-4';
import { BalloonIcon as BalloonLinear } from '@solar-icons/react-native/linear/balloon';
import { BedIcon as BedLinear } from '@solar-icons/react-native/linear/bed';
import { BellIcon as BellLinear } from '@solar-icons/react-native/linear/bell';
import { BoltIcon as BoltLinear } from '@solar-icons/react-native/linear/bolt';
import { BusIcon as BusLinear } from '@solar-icons/react-native/linear/bus';
import { CalendarIcon as CalendarLinear } from '@solar-icons/react-native/linear/calendar';
import { CameraIcon as CameraLinear } from '@solar-icons/react-native/linear/camera';
import { CardIcon as CardLinear } from '@solar-icons/react-native/linear/card';
import { Chart2Icon as Chart2Linear } from '@solar-icons/react-native/linear/chart-2';
import { CheckCircleIcon as CheckCircleLinear } from '@solar-icons/react-native/linear/check-circle';
import { ChefHatIcon as ChefHatLinear } from '@solar-icons/react-native/linear/chef-hat';
import { ClockCircleIcon as ClockCircleLinear } from '@solar-icons/react-native/linear/clock-circle';
import { CloseCircleIcon as CloseCircleLinear } from '@solar-icons/react-native/linear/close-circle';
import { CloudRainIcon as CloudRainLinear } from '@solar-icons/react-native/linear/cloud-rain';
import { CompassIcon as CompassLinear } from '@solar-icons/react-native/linear/compass';
import { DangerCircleIcon as DangerCircleLinear } from '@solar-icons/react-native/linear/danger-circle';
import { DangerTriangleIcon as DangerTriangleLinear } from '@solar-icons/react-native/linear/danger-triangle';
import { DocumentTextIcon as DocumentTextLinear } from '@solar-icons/react-native/linear/document-text';
import { DumbbellLargeIcon as DumbbellLargeLinear } from '@solar-icons/react-native/linear/dumbbell-large';
import { FerrisWheelIcon as FerrisWheelLinear } from '@solar-icons/react-native/linear/ferris-wheel';
import { FireIcon as FireLinear } from '@solar-icons/react-native/linear/fire';
import { FlagIcon as FlagLinear } from '@solar-icons/react-native/linear/flag';
import { GlobalIcon as GlobalLinear } from '@solar-icons/react-native/linear/global';
import { GpsIcon as GpsLinear } from '@solar-icons/react-native/linear/gps';
import { HeartIcon as HeartLinear } from '@solar-icons/react-native/linear/heart';
import { HomeSmileIcon as HomeSmileLinear } from '@solar-icons/react-native/linear/home-smile';
import { HourglassIcon as HourglassLinear } from '@solar-icons/react-native/linear/hourglass';
import { InfoCircleIcon as InfoCircleLinear } from '@solar-icons/react-native/linear/info-circle';
import { LeafIcon as LeafLinear } from '@solar-icons/react-native/linear/leaf';
import { LetterIcon as LetterLinear } from '@solar-icons/react-native/linear/letter';
import { LockKeyholeIcon as LockKeyholeLinear } from '@solar-icons/react-native/linear/lock-keyhole';
import { Logout2Icon as Logout2Linear } from '@solar-icons/react-native/linear/logout-2';
import { MagnifierIcon as MagnifierLinear } from '@solar-icons/react-native/linear/magnifier';
import { MapIcon as MapLinear } from '@solar-icons/react-native/linear/map';
import { MapArrowUpIcon as MapArrowUpLinear } from '@solar-icons/react-native/linear/map-arrow-up';
import { MapPointIcon as MapPointLinear } from '@solar-icons/react-native/linear/map-point';
import { MasksIcon as MasksLinear } from '@solar-icons/react-native/linear/masks';
import { MedicalKitIcon as MedicalKitLinear } from '@solar-icons/react-native/linear/medical-kit';
import { MoonIcon as MoonLinear } from '@solar-icons/react-native/linear/moon';
import { NotebookMinimalisticIcon as NotebookMinimalisticLinear } from '@solar-icons/react-native/linear/notebook-minimalistic';
import { PawIcon as PawLinear } from '@solar-icons/react-native/linear/paw';
import { PenIcon as PenLinear } from '@solar-icons/react-native/linear/pen';
import { PhoneIcon as PhoneLinear } from '@solar-icons/react-native/linear/phone';
import { QrCodeIcon as QrCodeLinear } from '@solar-icons/react-native/linear/qr-code';
import { QuestionCircleIcon as QuestionCircleLinear } from '@solar-icons/react-native/linear/question-circle';
import { RefreshIcon as RefreshLinear } from '@solar-icons/react-native/linear/refresh';
import { Routing2Icon as Routing2Linear } from '@solar-icons/react-native/linear/routing-2';
import { RulerIcon as RulerLinear } from '@solar-icons/react-native/linear/ruler';
import { SaleIcon as SaleLinear } from '@solar-icons/react-native/linear/sale';
import { ShareIcon as ShareLinear } from '@solar-icons/react-native/linear/share';
import { ShieldCheckIcon as ShieldCheckLinear } from '@solar-icons/react-native/linear/shield-check';
import { SkipNextIcon as SkipNextLinear } from '@solar-icons/react-native/linear/skip-next';
import { SortVerticalIcon as SortVerticalLinear } from '@solar-icons/react-native/linear/sort-vertical';
import { StarIcon as StarLinear } from '@solar-icons/react-native/linear/star';
import { StarsIcon as StarsLinear } from '@solar-icons/react-native/linear/stars';
import { Sun2Icon as Sun2Linear } from '@solar-icons/react-native/linear/sun-2';
import { SwimmingIcon as SwimmingLinear } from '@solar-icons/react-native/linear/swimming';
import { TicketIcon as TicketLinear } from '@solar-icons/react-native/linear/ticket';
import { TrashBinTrashIcon as TrashBinTrashLinear } from '@solar-icons/react-native/linear/trash-bin-trash';
import { Tuning2Icon as Tuning2Linear } from '@solar-icons/react-native/linear/tuning-2';
import { UndoLeftRoundIcon as UndoLeftRoundLinear } from '@solar-icons/react-native/linear/undo-left-round';
import { UserRoundedIcon as UserRoundedLinear } from '@solar-icons/react-native/linear/user-rounded';
import { UsersGroupRoundedIcon as UsersGroupRoundedLinear } from '@solar-icons/react-native/linear/users-group-rounded';
import { WalkingIcon as WalkingLinear } from '@solar-icons/react-native/linear/walking';
import { WaterdropIcon as WaterdropLinear } from '@solar-icons/react-native/linear/waterdrop';

/** Solar icons by 480 Design (CC BY 4.0), imported individually: the package index adds 1.6 MB. */
export const solarIcons = {
  attraction: { linear: FerrisWheelLinear, bold: FerrisWheelBold },
  balloon: { linear: BalloonLinear, bold: BalloonBold },
  bed: { linear: BedLinear, bold: BedBold },
  bell: { linear: BellLinear, bold: BellBold },
  bolt: { linear: BoltLinear, bold: BoltBold },
  bus: { linear: BusLinear, bold: BusBold },
  calendar: { linear: CalendarLinear, bold: CalendarBold },
  camera: { linear: CameraLinear, bold: CameraBold },
  card: { linear: CardLinear, bold: CardBold },
  chart: { linear: Chart2Linear, bold: Chart2Bold },
  checkCircle: { linear: CheckCircleLinear, bold: CheckCircleBold },
  chevronDown: { linear: AltArrowDownLinear, bold: AltArrowDownBold },
  chevronLeft: { linear: AltArrowLeftLinear, bold: AltArrowLeftBold },
  chevronRight: { linear: AltArrowRightLinear, bold: AltArrowRightBold },
  clock: { linear: ClockCircleLinear, bold: ClockCircleBold },
  closeCircle: { linear: CloseCircleLinear, bold: CloseCircleBold },
  dining: { linear: ChefHatLinear, bold: ChefHatBold },
  document: { linear: DocumentTextLinear, bold: DocumentTextBold },
  edit: { linear: PenLinear, bold: PenBold },
  error: { linear: DangerCircleLinear, bold: DangerCircleBold },
  explore: { linear: CompassLinear, bold: CompassBold },
  filters: { linear: Tuning2Linear, bold: Tuning2Bold },
  fire: { linear: FireLinear, bold: FireBold },
  firstAid: { linear: MedicalKitLinear, bold: MedicalKitBold },
  flag: { linear: FlagLinear, bold: FlagBold },
  globe: { linear: GlobalLinear, bold: GlobalBold },
  gym: { linear: DumbbellLargeLinear, bold: DumbbellLargeBold },
  heart: { linear: HeartLinear, bold: HeartBold },
  help: { linear: QuestionCircleLinear, bold: QuestionCircleBold },
  home: { linear: HomeSmileLinear, bold: HomeSmileBold },
  hourglass: { linear: HourglassLinear, bold: HourglassBold },
  info: { linear: InfoCircleLinear, bold: InfoCircleBold },
  leaf: { linear: LeafLinear, bold: LeafBold },
  locate: { linear: GpsLinear, bold: GpsBold },
  lock: { linear: LockKeyholeLinear, bold: LockKeyholeBold },
  mail: { linear: LetterLinear, bold: LetterBold },
  map: { linear: MapLinear, bold: MapBold },
  menu: { linear: NotebookMinimalisticLinear, bold: NotebookMinimalisticBold },
  moon: { linear: MoonLinear, bold: MoonBold },
  navigate: { linear: MapArrowUpLinear, bold: MapArrowUpBold },
  pets: { linear: PawLinear, bold: PawBold },
  phone: { linear: PhoneLinear, bold: PhoneBold },
  pin: { linear: MapPointLinear, bold: MapPointBold },
  qrCode: { linear: QrCodeLinear, bold: QrCodeBold },
  rain: { linear: CloudRainLinear, bold: CloudRainBold },
  refresh: { linear: RefreshLinear, bold: RefreshBold },
  route: { linear: Routing2Linear, bold: Routing2Bold },
  ruler: { linear: RulerLinear, bold: RulerBold },
  search: { linear: MagnifierLinear, bold: MagnifierBold },
  share: { linear: ShareLinear, bold: ShareBold },
  shield: { linear: ShieldCheckLinear, bold: ShieldCheckBold },
  shop: { linear: Bag4Linear, bold: Bag4Bold },
  show: { linear: MasksLinear, bold: MasksBold },
  signOut: { linear: Logout2Linear, bold: Logout2Bold },
  skip: { linear: SkipNextLinear, bold: SkipNextBold },
  sort: { linear: SortVerticalLinear, bold: SortVerticalBold },
  sparkles: { linear: StarsLinear, bold: StarsBold },
  star: { linear: StarLinear, bold: StarBold },
  sun: { linear: Sun2Linear, bold: Sun2Bold },
  swim: { linear: SwimmingLinear, bold: SwimmingBold },
  tag: { linear: SaleLinear, bold: SaleBold },
  ticket: { linear: TicketLinear, bold: TicketBold },
  trash: { linear: TrashBinTrashLinear, bold: TrashBinTrashBold },
  undo: { linear: UndoLeftRoundLinear, bold: UndoLeftRoundBold },
  user: { linear: UserRoundedLinear, bold: UserRoundedBold },
  users: { linear: UsersGroupRoundedLinear, bold: UsersGroupRoundedBold },
  walk: { linear: WalkingLinear, bold: WalkingBold },
  warning: { linear: DangerTriangleLinear, bold: DangerTriangleBold },
  water: { linear: WaterdropLinear, bold: WaterdropBold },
};

/** Material Community glyphs for the symbols that Solar lacks. */
export const materialGlyphs = {
  accessible: 'wheelchair-accessibility',
  atm: 'cash',
  babyCare: 'baby-bottle',
  beach: 'beach',
  car: 'car',
  celery: 'leek',
  check: 'check',
  child: 'human-child',
  close: 'close',
  crustaceans: 'jellyfish',
  cutlery: 'silverware-fork-knife',
  eggs: 'egg',
  family: 'human-male-child',
  fish: 'fish',
  gate: 'gate',
  gluten: 'barley',
  hanger: 'hanger',
  indoor: 'home-outline',
  lockers: 'locker',
  lupin: 'flower',
  milk: 'cup',
  minus: 'minus',
  molluscs: 'snail',
  mustard: 'bottle-tonic',
  nuts: 'seed',
  offline: 'cloud-off-outline',
  parking: 'parking',
  peanuts: 'peanut',
  plane: 'airplane',
  plus: 'plus',
  raceFlag: 'flag-checkered',
  sesame: 'grain',
  soy: 'soy-sauce',
  spa: 'spa',
  sprout: 'sprout',
  stroller: 'baby-carriage',
  sulphites: 'glass-wine',
  toilets: 'human-male-female',
  train: 'train',
  waves: 'waves',
  wifi: 'wifi',
} as const;

export type IconName = keyof typeof solarIcons | keyof typeof materialGlyphs;
