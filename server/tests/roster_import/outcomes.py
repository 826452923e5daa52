def get_outcomes(rows):
    return [row["outcome"] for row in rows]
