// Each icon is imported by its own path, because the package's root adds all of them to the bundle.
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import ArrowUpDownIcon from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BanIcon from 'lucide-react-native/icons/ban';
import BedIcon from 'lucide-react-native/icons/bed';
import BellIcon from 'lucide-react-native/icons/bell';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import Building2Icon from 'lucide-react-native/icons/building-2';
import CameraIcon from 'lucide-react-native/icons/camera';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import ClockIcon from 'lucide-react-native/icons/clock';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import CoffeeIcon from 'lucide-react-native/icons/coffee';
import CompassIcon from 'lucide-react-native/icons/compass';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import DicesIcon from 'lucide-react-native/icons/dices';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import FileDownIcon from 'lucide-react-native/icons/file-down';
import FlagIcon from 'lucide-react-native/icons/flag';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import HardDriveIcon from 'lucide-react-native/icons/hard-drive';
import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import InfoIcon from 'lucide-react-native/icons/info';
import LayersIcon from 'lucide-react-native/icons/layers';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LockIcon from 'lucide-react-native/icons/lock';
import LogInIcon from 'lucide-react-native/icons/log-in';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import ScaleIcon from 'lucide-react-native/icons/scale';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldIcon from 'lucide-react-native/icons/shield';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import StarIcon from 'lucide-react-native/icons/star';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TreesIcon from 'lucide-react-native/icons/trees';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UserIcon from 'lucide-react-native/icons/user';
import UserSearchIcon from 'lucide-react-native/icons/user-search';
import UsersIcon from 'lucide-react-native/icons/users';
import XIcon from 'lucide-react-native/icons/x';

export const ICONS = {
  'arrow-down': ArrowDownIcon,
  'arrow-left-right': ArrowLeftRightIcon,
  'arrow-up': ArrowUpIcon,
  'arrow-up-down': ArrowUpDownIcon,
  'badge-check': BadgeCheckIcon,
  ban: BanIcon,
  bed: BedIcon,
  bell: BellIcon,
  'book-open': BookOpenIcon,
  bookmark: BookmarkIcon,
  building: Building2Icon,
  camera: CameraIcon,
  check: CheckIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  circle: CircleIcon,
  'circle-check': CircleCheckIcon,
  'circle-plus': CirclePlusIcon,
  clock: ClockIcon,
  'cloud-off': CloudOffIcon,
  'cloud-upload': CloudUploadIcon,
  coffee: CoffeeIcon,
  compass: CompassIcon,
  crosshair: CrosshairIcon,
  dices: DicesIcon,
  'door-open': DoorOpenIcon,
  download: DownloadIcon,
  ellipsis: EllipsisIcon,
  eye: EyeIcon,
  'eye-off': EyeOffIcon,
  'file-down': FileDownIcon,
  flag: FlagIcon,
  footprints: FootprintsIcon,
  'grip-vertical': GripVerticalIcon,
  'hard-drive': HardDriveIcon,
  'heart-handshake': HeartHandshakeIcon,
  image: ImageIcon,
  'image-plus': ImagePlusIcon,
  info: InfoIcon,
  layers: LayersIcon,
  list: ListIcon,
  'locate-fixed': LocateFixedIcon,
  lock: LockIcon,
  'log-in': LogInIcon,
  'log-out': LogOutIcon,
  mail: MailIcon,
  map: MapIcon,
  'map-pin': MapPinIcon,
  'map-pin-off': MapPinOffIcon,
  'message-square': MessageSquareIcon,
  navigation: NavigationIcon,
  newspaper: NewspaperIcon,
  pencil: PencilIcon,
  plus: PlusIcon,
  'refresh-cw': RefreshCwIcon,
  scale: ScaleIcon,
  search: SearchIcon,
  'search-x': SearchXIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  shield: ShieldIcon,
  sparkles: SparklesIcon,
  star: StarIcon,
  'sun-moon': SunMoonIcon,
  trash: Trash2Icon,
  trees: TreesIcon,
  'triangle-alert': TriangleAlertIcon,
  user: UserIcon,
  'user-search': UserSearchIcon,
  users: UsersIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;
