export function describeRole({role, isSupervisor}) {
  if (role === 'hr') {
    return 'HR administrator';
  }
  return isSupervisor ? 'Supervisor' : 'Staff';
}
