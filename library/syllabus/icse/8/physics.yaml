subject: physics
title: Physics
textbook: CISCE Upper Primary Curriculum, Physics
year: 2026-27
chapters:
  - title: Matter
  - title: Physical Quantities and Measurement
  - title: Force and Pressure
    topics:
      - physics/forces/turning-effect
      - physics/forces/thrust-and-pressure
  - title: Energy
  - title: Light Energy
  - title: Heat Transfer
  - title: Sound
  - title: Electricity
