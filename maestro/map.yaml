# Not yet run on a device. iOS only, because Android markers have no label.
appId: app.clerestory.guide
---
# Silverton, Oregon, where the Gordon House has no neighboring pin.
- setLocation:
    latitude: 45.005
    longitude: -122.783
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn: Show my location
- tapOn: Prairie
- assertNotVisible: Gordon House, Usonian.*
- tapOn: Usonian
- tapOn: Gordon House, Usonian.*
- tapOn: Gordon House, Silverton.*
- assertVisible: Log visit
- tapOn: Back
- assertVisible: Gordon House, Usonian.*
