export function isAdministrator(employee) {
  return employee.role === 'hr';
}

/** Supervisors see their reports, and HR the company. */
export function hasTeam(employee) {
  return employee.isSupervisor || isAdministrator(employee);
}

export function describeRole(employee) {
  if (isAdministrator(employee)) {
    return 'HR administrator';
  }
  return employee.isSupervisor ? 'Supervisor' : 'Staff';
}
