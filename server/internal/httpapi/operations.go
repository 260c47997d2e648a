package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"clausemark/server/api"
)

// operationIndex maps "METHOD /gin/:path" to the operation of the contract.
type operationIndex map[string]*routers.Route

func indexOperations() (operationIndex, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return operations, nil
}

func (operations operationIndex) findRoute(c *gin.Context) *routers.Route {
	return operations[c.Request.Method+" "+c.FullPath()]
}

func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

func isCompanyScoped(operation *openapi3.Operation) bool {
	return operation.Parameters.GetByInAndName(openapi3.ParameterInHeader, companyHeader) != nil
}
