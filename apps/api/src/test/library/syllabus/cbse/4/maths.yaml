subject: maths
title: Mathematics
textbook: A sample for the tests
year: 2026-27
chapters:
  - title: Equal groups
    topics:
      - maths/number/doubling
