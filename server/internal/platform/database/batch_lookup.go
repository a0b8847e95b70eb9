package database

// AnyOfBatchSQL follows "column =", and takes the result of FormatUUIDArray as its parameter. The subquery hides
// the array's length from the planner, which scans a table of 50,000 rows for each batch of 1,000 ids otherwise.
const AnyOfBatchSQL = "ANY(ARRAY(SELECT unnest(?::uuid[])))"
