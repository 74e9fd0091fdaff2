# Not yet run on a device. The shutter is the system's, so a person takes the photo.
appId: app.clerestory.guide
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- runFlow: subflows/start-visit.yaml
- tapOn: Camera
- extendedWaitUntil:
    visible: 1 of 10
    timeout: 60000
- stopApp
- launchApp
- assertVisible: Draft restored.*
- assertVisible: 1 of 10
- tapOn: Save visit
- assertVisible: Badge earned.*
