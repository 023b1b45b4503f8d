import {useEffect, useState} from 'react';

// The state setter of each mounted host, with the active one last.
let hosts = [];

function setHosts(nextHosts) {
  hosts = nextHosts;
  hosts.forEach((setIsActive, index) =>
    setIsActive(index === hosts.length - 1),
  );
}

/**
 * Whether the calling host mounted last, or is the only one if `isRoot`. Only that
 * one renders a `Toast`: of several, the library uses whichever rendered last.
 */
export function useIsActiveToastHost(isRoot) {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    setHosts(isRoot ? [setIsActive, ...hosts] : [...hosts, setIsActive]);
    return () => setHosts(hosts.filter(host => host !== setIsActive));
  }, [isRoot]);
  return isActive;
}
