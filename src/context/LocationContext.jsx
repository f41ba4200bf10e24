import {createContext, useCallback, useContext, useMemo, useState} from 'react';
import {useForegroundEffect} from '../hooks/useForegroundEffect';
import {findNearestCity} from '../utils/cities';
import {getDistanceKm} from '../utils/geo';
import {useAuth} from './AuthContext';
import {usePlatform} from './PlatformContext';
import {usePreference} from './PreferencesContext';

// A smaller move is GPS jitter, which would refetch every list for nothing.
const MIN_MOVE_KM = 0.2;
const MAX_CITY_DISTANCE_KM = 50;

const NO_LOCATION = {devicePosition: null, city: null, isCityChosen: false};

const LocationContext = createContext(null);

function applyDevicePosition(location, position) {
  const hasMoved =
    !location.devicePosition ||
    getDistanceKm(location.devicePosition, position) >= MIN_MOVE_KM;
  return hasMoved ? {...location, devicePosition: position} : location;
}

function getAreaName(position) {
  const city = findNearestCity(position);
  const isNear = getDistanceKm(position, city) <= MAX_CITY_DISTANCE_KM;
  return isNear ? city.name : 'My location';
}

export function LocationProvider({children}) {
  const platform = usePlatform();
  const {user} = useAuth();
  const [location, setLocation] = usePreference('location', NO_LOCATION);
  const [status, setStatus] = useState('locating');

  const refreshDevicePosition = useCallback(async () => {
    try {
      const position = await platform.location.getPosition();
      setLocation(current => applyDevicePosition(current, position));
      setStatus('granted');
      return 'granted';
    } catch ({code}) {
      if (code === 'denied') {
        setLocation(current => ({...current, devicePosition: null}));
      }
      // Only a permission request can tell "blocked" from "denied".
      setStatus(current =>
        current === 'blocked' && code === 'denied' ? current : code,
      );
      return code;
    }
  }, [platform, setLocation]);

  useForegroundEffect(refreshDevicePosition);

  /** Ask for permission, switch to the device position, resolve the status. */
  const requestDeviceLocation = useCallback(async () => {
    setStatus('locating');
    const permission = await platform.location.requestPermission();
    if (permission !== 'granted') {
      setStatus(permission);
      return permission;
    }
    const result = await refreshDevicePosition();
    if (result === 'granted') {
      setLocation(current => ({...current, isCityChosen: false}));
    }
    return result;
  }, [platform, refreshDevicePosition, setLocation]);

  const chooseCity = useCallback(
    city => setLocation(current => ({...current, city, isCityChosen: true})),
    [setLocation],
  );

  const {devicePosition, city, isCityChosen} = location;
  const activeCity = isCityChosen || !devicePosition ? city : null;
  const source = activeCity ?? devicePosition;
  const lat = source?.lat ?? user?.lastLat ?? null;
  const lng = source?.lng ?? user?.lastLng ?? null;

  const area = useMemo(() => {
    if (lat === null) {
      return {position: null, areaName: null};
    }
    const position = {lat, lng};
    return {position, areaName: activeCity?.name ?? getAreaName(position)};
  }, [lat, lng, activeCity]);

  const value = useMemo(
    () => ({
      ...area,
      devicePosition,
      city: activeCity,
      status,
      chooseCity,
      requestDeviceLocation,
    }),
    [
      area,
      devicePosition,
      activeCity,
      status,
      chooseCity,
      requestDeviceLocation,
    ],
  );

  return <LocationContext value={value}>{children}</LocationContext>;
}

/**
 * `position` is the center of searches: the chosen city, else the device, else
 * the last chosen city, else the account's stored position, else null.
 * `status` is the device's: 'locating', 'granted', 'denied', 'blocked',
 * 'timeout' or 'unavailable'.
 */
export function useLocation() {
  return useContext(LocationContext);
}
