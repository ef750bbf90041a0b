import type { Visibility } from '@shotline/core/common/visibility';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { IconComponent } from '@/components/Icon';

export const VISIBILITY_ICONS: Record<Visibility, IconComponent> = { private: Lock, followers: Users, public: Globe };
