subject: maths
title: Mathematics
textbook: NCERT Mathematics
year: 2026-27
# The board gives marks by unit. Each unit's marks are shared among its chapters here.
chapters:
  - title: Real Numbers
    weight: 6
  - title: Polynomials
    weight: 4
  - title: Pair of Linear Equations in Two Variables
    weight: 5
  - title: Quadratic Equations
    weight: 6
    topics:
      - maths/algebra/quadratics-by-factorising
      - maths/algebra/quadratic-formula
  - title: Arithmetic Progressions
    weight: 5
    topics:
      - maths/algebra/ap-nth-term
      - maths/algebra/ap-sum
  - title: Triangles
    weight: 8
  - title: Coordinate Geometry
    weight: 6
  - title: Introduction to Trigonometry
    weight: 7
  - title: Some Applications of Trigonometry
    weight: 5
  - title: Circles
    weight: 7
  - title: Areas Related to Circles
    weight: 4
  - title: Surface Areas and Volumes
    weight: 6
  - title: Statistics
    weight: 6
  - title: Probability
    weight: 5
