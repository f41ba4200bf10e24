import {useAuth} from '../../context/AuthContext';
import {GuestProfile} from './GuestProfile';
import {MemberProfile} from './MemberProfile';

export function ProfileScreen() {
  const {user} = useAuth();
  return user ? <MemberProfile user={user} /> : <GuestProfile />;
}
