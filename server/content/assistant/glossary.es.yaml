residente: resident
licencia: license
