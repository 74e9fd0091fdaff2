appId: app.clerestory.guide
---
- tapOn: Sites(, tab.*)?
- tapOn: Affleck House,.*
- tapOn: Log visit
- tapOn: 4 stars
