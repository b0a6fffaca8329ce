import Anvil from 'lucide-react-native/icons/anvil';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import Wheat from 'lucide-react-native/icons/wheat';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

export const CATEGORY_ICONS = {
  feed: Wheat,
  bedding: Layers,
  wages: Users,
  farrier: Anvil,
  vet: Stethoscope,
  maintenance: Wrench,
  utilities: Zap,
  rent: House,
  transport: Truck,
  insurance: Shield,
  other: Wallet,
};
